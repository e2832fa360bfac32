declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    /** From 0 to 1 on iOS. */
    getBrightness(): Promise<number>;
    /** System-wide. Android requires the WRITE_SETTINGS permission for it. */
    setBrightness(level: number): Promise<number>;
    /** Android only: overrides the brightness of the app's window. */
    setAppBrightness(level: number): Promise<number>;
  };
  export default ScreenBrightness;
}
