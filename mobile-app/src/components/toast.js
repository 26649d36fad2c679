// sonner-native advises this pair of files, so that a browser gets Sonner and none of the animation libraries.
export { toast } from 'sonner-native';
