import { Platform } from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';

/** An error as an Expo module throws it. */
export const nativeError = (code, message) => Object.assign(new Error(message), { code });
