declare module '*.css';

declare namespace NodeJS {
  interface ProcessEnv {
    DATABASE_URL?: string;
    EXPO_PUBLIC_DEMO_CODES?: string;
    METRO_PORT?: string;
    PREVIEW_PORT?: string;
  }
}
