export const linkPreview = {
  openExternally: 'Open externally',
  refused: 'This link cannot be opened',
  refusedHint: 'It is not on one of the allowed video or photo sites.',
  offline: 'This link needs a connection',
  offlineHint: 'It loads by itself when you are back online.',
  failed: 'The page could not be loaded',
  leavesSite:
    'That page is on another site. Open this link externally to go on.',
  ownTab: 'This link opens in its own tab',
  ownTabHint: 'Video and photo sites do not let another web page show them.',
};
