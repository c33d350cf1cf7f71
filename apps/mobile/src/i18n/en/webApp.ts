export const webApp = {
  install: {
    title: 'Install Railside',
    reason: 'It opens from your home screen, also with no signal.',
    shareMenu:
      'Tap Share, then Add to Home Screen. It then opens like an app, also with no signal.',
  },
  update: { ready: 'A new version is ready.', action: 'Update' },
  secondPerson: 'Demo: be someone else in this tab',
};
