const TESTS = '/__tests__/';

/** The interfaces that the rest of the app may import from app/services/. */
const SERVICE_INTERFACES = '/[A-Z][A-Za-z]+\\.ts$';

const SERVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-(asset|audio|document-picker|file-system|image-manipulator|image-picker|speech|speech-recognition|sqlite)',
  'react-native-pdf-thumbnail',
];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TESTS, ...from }, to };
}

module.exports = {
  forbidden: [
    forbidImports(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImports('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbidImports(
      'production-imports-no-tooling',
      { path: '^(app/|index\\.ts)' },
      { path: '^(dev|test|scripts)/' },
    ),
    forbidImports('app-imports-no-node-api', { path: '^app/' }, { dependencyTypes: ['core'] }),
    forbidImports(
      'domain-is-pure',
      { path: '^app/domain/' },
      { pathNot: '^(app/domain|content|node_modules/(date-fns|diff|n2words|zod))/' },
    ),
    forbidImports(
      'database-and-services-import-no-upper-layer',
      { path: '^app/(database|services)/' },
      { path: '^app/(stores|screens|components|navigators|design-system)/' },
    ),
    forbidImports(
      'stores-import-no-view',
      { path: '^app/stores/' },
      { path: '^app/(screens|components|navigators|design-system)/' },
    ),
    forbidImports(
      'views-import-no-database',
      { path: '^app/(screens|components|navigators)/' },
      { path: '^app/database/' },
    ),
    forbidImports(
      'design-system-is-generic',
      { path: '^app/design-system/' },
      { path: '^app/(?!design-system|domain/text/language)' },
    ),
    forbidImports(
      'screens-are-independent',
      { path: '^app/screens/([^/]+)/' },
      { path: '^app/screens/(?!$1/)' },
    ),
    forbidImports(
      'only-entry-points-import-adapters',
      { path: '^app/(?!services/)' },
      { path: '^app/services/', pathNot: SERVICE_INTERFACES },
    ),
    forbidImports(
      'only-adapters-import-service-libraries',
      { path: '^app/(?!services/)' },
      { path: `^node_modules/(${SERVICE_LIBRARIES.join('|')})/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|^app/assets/' },
    exclude: { path: '\\.expo/|^dev/dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
