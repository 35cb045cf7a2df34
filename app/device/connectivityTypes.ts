/** Device events. Each method returns the function that removes its listener. */
export interface Connectivity {
  /** Reports whether a network interface is up, soon after the call and on each change. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  watchForeground: (listener: (isForeground: boolean) => void) => () => void;
}
