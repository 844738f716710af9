const otherApps = {
  regex: String.raw`^@civic/(server|mobile|console|preview)|^(\.\./)+(apps/)?(server|mobile|console|preview)/`,
  message: 'Apps import the packages, never each other.',
};

const developmentCode = {
  regex: String.raw`^\.{1,2}/(.*/)?(dev|test|bench)(/|$)`,
  message: 'Production source never imports dev, test or bench code. Inject it from an entry point.',
};

const contractDependencies = {
  regex: String.raw`^(?!\.|zod$|date-fns/)`,
  message: 'The contract imports only zod and date-fns/<function>.',
};

const deviceModules = {
  regex:
    '^(expo-(camera|clipboard|crypto|file-system|haptics|image-manipulator|image-picker|keep-awake|localization|' +
    'location|notifications|secure-store|sms)|react-native-maps|@react-native-community/(netinfo|datetimepicker)|' +
    '@react-native-async-storage/async-storage)(/|$)',
  message: 'Only src/device imports device APIs. Call useDeviceServices().',
};

const deviceAdapters = {
  regex: '/device/native/',
  message: 'Only the entry point imports the native adapters. Call useDeviceServices().',
};

const oversizedModules = {
  regex: '^(phosphor-react-native|date-fns|@expo-google-fonts/[a-z-]+|react-native-web)$',
  allowTypeImports: true,
  message: 'This import adds the whole package to the phone bundle. Import one icon, function or font weight.',
};

const featureCode = {
  regex: '/(features|session|drafts)/',
  message: 'src/ui and src/device know no feature.',
};

/** A later configuration replaces the rule's options, so each one lists every pattern that applies to its files. */
function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [otherApps, developmentCode, ...patterns] }] },
  };
}

export const importRuleConfigs = [
  restrictImports('{apps,packages}/*/src/**/*.{ts,tsx}', []),
  restrictImports('packages/contract/src/**/*.ts', [contractDependencies]),
  restrictImports('apps/console/src/ui/**/*.{ts,tsx}', [featureCode]),
  restrictImports('apps/mobile/index.tsx', []),
  restrictImports('apps/mobile/src/**/*.{ts,tsx}', [oversizedModules, deviceModules, deviceAdapters]),
  restrictImports('apps/mobile/src/ui/**/*.{ts,tsx}', [oversizedModules, deviceModules, deviceAdapters, featureCode]),
  restrictImports('apps/mobile/src/device/**/*.{ts,tsx}', [oversizedModules, featureCode]),
];
