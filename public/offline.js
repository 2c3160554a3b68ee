// The worker keeps a copy of the app, so that it reopens without a connection.
// Each launch also looks for a new build, which the launch after it then uses.
window.addEventListener('load', async () => {
  try {
    const worker = await navigator.serviceWorker.register('/sw.js');
    await worker.update();
  } catch (error) {
    console.info('The offline copy was not updated.', error);
  }
});
