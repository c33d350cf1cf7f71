/** react-native-webrtc has no recorder and gives JavaScript no frames. */
export const canRecord: boolean = false;
