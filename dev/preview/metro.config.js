const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const connect = require('connect');
const serveStatic = require('serve-static');

const phoneConfig = require('../../metro.config');
const { PROJECT_DIRECTORY, developmentSettings } = require('../settings');

const { apiUrl, previewPort } = developmentSettings;
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function resolveRequest(context, moduleName, platform) {
  const name = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({ ...context, preferNativePlatform: false }, name, platform);
}

function sendSettingsScript(_request, response) {
  response.setHeader('Content-Type', 'text/javascript');
  response.end(`window.previewSettings = ${JSON.stringify({ apiUrl })};`);
}

function enhanceMiddleware(metroMiddleware) {
  return connect()
    .use('/settings.js', sendSettingsScript)
    .use('/fonts', serveStatic(path.join(PROJECT_DIRECTORY, 'assets/fonts')))
    .use('/fonts', serveStatic(path.join(PROJECT_DIRECTORY, ICON_FONT_DIRECTORY)))
    .use(serveStatic(path.join(__dirname, 'public')))
    .use(metroMiddleware);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  server: { enhanceMiddleware, port: previewPort },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
