export type RemoteDatabase = object;
