import { AppRegistry, AppState, Platform } from 'react-native';

interface Options {
  taskName: string;
  taskTitle: string;
  taskDesc: string;
  foregroundServiceType?: string[];
  progressBar?: { max: number; value: number };
}

/** Android's one foreground service, or iOS's grace period. */
export const backgroundService = {
  running: null as Options | null,
  starts: 0,
  /** Android brings a service to the foreground once this has resolved. */
  mainThread: Promise.resolve(),
};

let starting = false;

/** The native half of react-native-background-actions. */
export const RNBackgroundActions = {
  async start(options: Options): Promise<void> {
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    backgroundService.running = options;
    backgroundService.starts += 1;
    if (Platform.OS !== 'android') return;
    starting = true;
    void backgroundService.mainThread.then(() => {
      starting = false;
      AppRegistry.startHeadlessTask(backgroundService.starts, options.taskName, options);
    });
  },
  async stop(): Promise<void> {
    if (starting) throw new Error('ForegroundServiceDidNotStartInTimeException');
    backgroundService.running = null;
  },
  async updateNotification(options: Options): Promise<void> {
    backgroundService.running &&= options;
  },
  addListener(): void {},
  removeListeners(): void {},
};
