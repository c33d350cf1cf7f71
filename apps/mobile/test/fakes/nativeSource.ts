import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import app from '../../package.json';

const MODULES = join(__dirname, '../../../../node_modules');

/**
 * Whether a phone would run this text from a library's file. A fake asks before it shows what one of
 * our patches does, so that its tests fail if the patch is lost or is left out of the build.
 */
export function phoneRuns(library: string, file: string, text: string): boolean {
  const platform = /^(ios|android)\//.exec(file)?.[1] as 'ios' | 'android' | undefined;
  // Expo links a prebuilt binary in place of its modules' native source, unless told otherwise.
  const prebuilt =
    platform &&
    existsSync(join(MODULES, library, 'expo-module.config.json')) &&
    !app.expo.autolinking[platform].buildFromSource.includes(library);
  return !prebuilt && readFileSync(join(MODULES, library, file), 'utf8').includes(text);
}
