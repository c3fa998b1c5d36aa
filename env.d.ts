declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address, fixed at build time. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
