export const crash = {
  title: 'Something went wrong',
  text: 'Everything you saved is still on this phone, including entries that are waiting to upload.',
  restart: 'Back to the app',
};
