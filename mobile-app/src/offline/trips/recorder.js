export const createRecorder = () => ({});
