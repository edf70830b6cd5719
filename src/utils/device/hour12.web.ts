// expo-localization does not know the browser's setting.
const setting = Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === true;

export const hour12 = () => setting;
