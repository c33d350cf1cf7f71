import { Paths } from 'expo-file-system';

export const freeSpace = (): number => Paths.availableDiskSpace;
