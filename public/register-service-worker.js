// The production build adds this script to index.html. Registering after `load` keeps the
// precache downloads from competing with the first screen.
window.addEventListener('load', () => {
  // `navigator.serviceWorker` is undefined on an insecure origin.
  navigator.serviceWorker?.register('/service-worker.js');
});
