import { createTheme } from '@mantine/core';

const still = { transitionProps: { duration: 0 } };

/** Colours and type are in the style sheets beside this file, so they apply before any script. */
export const theme = createTheme({
  primaryColor: 'cyan',
  cursorType: 'pointer',
  components: {
    Button: { defaultProps: { variant: 'filled' } },
    Modal: { defaultProps: { ...still, closeButtonProps: { 'aria-label': 'Close' } } },
  },
});
