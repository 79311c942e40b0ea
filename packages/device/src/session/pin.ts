export const MIN_PIN_LENGTH = 6;
