export const logging = {
  cancel: 'Cancel',
  ok: 'OK',
};
