type Watch<Listener> = (listener: Listener) => () => void;

/** The screens catch touches themselves, and there is no document to listen on. */
export const watchActivity: Watch<() => void> = () => () => {};

export const watchKeys: Watch<(key: string) => boolean> = () => () => {};
