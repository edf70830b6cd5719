import type { ConfigPlugin } from 'expo/config-plugins';

const withStoreBilling: ConfigPlugin = (config) => config;

export default withStoreBilling;
