declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
  export function waitForLock(fd: number, options: { shared: boolean }): Promise<void>;
}
