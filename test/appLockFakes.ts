export function createFakeDeviceAuthentication() {
  const promptMessages: string[] = [];
  const authentication = {
    isDeviceLockSet: true,
    /** The result of each system prompt. */
    isUserRecognized: true,
    promptMessages,
    hasDeviceLock: async (): Promise<boolean> => authentication.isDeviceLockSet,
    async authenticateUser(promptMessage: string): Promise<boolean> {
      promptMessages.push(promptMessage);
      return authentication.isUserRecognized;
    },
  };
  return authentication;
}

export function createFakeAppSwitcherCover() {
  const cover = {
    isEnabled: false,
    enableCover() {
      cover.isEnabled = true;
      return () => {
        cover.isEnabled = false;
      };
    },
  };
  return cover;
}
