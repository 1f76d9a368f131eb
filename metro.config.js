const { getDefaultConfig } = require('@react-native/metro-config');

const config = getDefaultConfig(__dirname);

// Firebase repeats its licence header hundreds of times, and Hermes bytecode keeps no comment anyway.
config.transformer.minifierConfig.output.comments = false;

module.exports = config;
