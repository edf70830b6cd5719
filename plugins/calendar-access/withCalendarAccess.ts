import type { ConfigPlugin } from 'expo/config-plugins';

const withCalendarAccess: ConfigPlugin = (config) => config;

export default withCalendarAccess;
