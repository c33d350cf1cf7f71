import { AppState, Platform } from 'react-native';

interface Options {
  taskTitle: string;
  taskDesc: string;
  foregroundServiceType?: string[];
  progressBar?: { max: number; value: number };
}

/** Android's one foreground service, or iOS's grace period. */
export const backgroundService = {
  running: null as Options | null,
  starts: 0,
};

/** The native half of react-native-background-actions. */
export const RNBackgroundActions = {
  async start(options: Options): Promise<void> {
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    backgroundService.running = options;
    backgroundService.starts += 1;
  },
  async stop(): Promise<void> {
    backgroundService.running = null;
  },
  async updateNotification(options: Options): Promise<void> {
    backgroundService.running &&= options;
  },
  addListener(): void {},
  removeListeners(): void {},
};
