/** Serves the browser preview: its pages and fonts, and the app bundled for the web. */
const path = require('node:path');
const Metro = require('metro');

const { developmentSettings } = require('../settings');

// Progress bars and the start-up banner are left out of the output; errors are printed.
const reporter = {
  update(event) {
    if (event.error) {
      console.error(event.error.message);
    }
  },
};

async function startPreviewServer() {
  const config = await Metro.loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  await Metro.runServer({ ...config, reporter }, { host: developmentSettings.host });
  console.log(`Serving ${developmentSettings.previewUrl}`);
}

startPreviewServer();
