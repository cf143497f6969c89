const PRODUCT = '^(domain/(src|locales)|server/src|mobile/(App\\.tsx|index\\.ts|context|src))';
const FEATURES = '^server/src/features/';

const AREA = '(account|discovery|booking|repairs|records|bench|shop|team|updates)';

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    forbid('no-cycles', 'Imports run one way, those of types too.', {}, { circular: true }),
    forbid('no-dangling-imports', 'Every import resolves.', {}, { couldNotResolve: true }),
    forbid(
      'product-stands-alone',
      'A release works with dev/ and test/ deleted.',
      { path: PRODUCT },
      { path: '^(domain/|server/|mobile/|)(dev|test|scripts|bench)/' },
    ),
    forbid(
      'domain-is-pure',
      'The rules run on phones and on the server, with no I/O.',
      { path: '^domain/(src|locales)/' },
      {
        pathNot:
          '^domain/(src|locales)/|node_modules/(zod|date-fns|date-fns-tz|libphonenumber-js|punycode\\.js)/',
      },
    ),
    forbid(
      'server-knows-no-app',
      'They share only domain/.',
      { path: '^server/' },
      { path: '^mobile/' },
    ),
    forbid(
      'app-knows-no-server',
      'They share only domain/.',
      { path: '^mobile/' },
      { path: '^server/' },
    ),
    forbid(
      'server-needs-no-dev-package',
      'An installed server has only the root package’s dependencies.',
      { path: '^server/src/' },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'plumbing-knows-no-feature',
      'db/, http/, mail/, jobs/ and pdf/ serve every feature alike.',
      { path: '^server/src/(db|http|mail|jobs|pdf)/' },
      { path: FEATURES },
    ),
    forbid(
      'routes-come-first',
      'Route, then action, then queries: nothing in a feature calls back into routes.',
      { path: FEATURES, pathNot: 'routes\\.ts$' },
      { path: `${FEATURES}.*routes\\.ts$` },
    ),
    {
      ...forbid(
        'no-cycles-between-features',
        'Of two features, at most one knows the other.',
        { path: FEATURES },
        { path: FEATURES, circular: true },
      ),
      scope: 'folder',
    },
    forbid(
      'folders-are-areas',
      'One list of areas names the folders everywhere.',
      {},
      {
        path: '^(domain/src|server/src/features|mobile/src/(screens|components|hooks|lib))/[^/]+/',
        pathNot: [
          `^(domain/src|server/src/features|mobile/src/[a-z]+)/${AREA}/`,
          '^domain/src/(api|time)/',
          `${FEATURES}system/`,
          '^mobile/src/components/(ui|layout)/',
        ],
      },
    ),
    forbid(
      'screens-are-screens',
      'All else that draws is a component.',
      {},
      {
        path: '^mobile/src/screens/',
        pathNot: 'Screen\\.tsx$',
      },
    ),
    forbid(
      'ui-gets-props',
      'components/ui knows no hook, context or area.',
      { path: '^mobile/src/components/ui/' },
      { path: '^mobile/(context|src/(hooks|navigation|components))/', pathNot: '/components/ui/' },
    ),
    forbid(
      'hooks-draw-nothing',
      'Components use hooks, and hooks the context, never the other way.',
      { path: '^mobile/(context|src/hooks)/' },
      { path: '^mobile/src/components/' },
    ),
    forbid(
      'context-knows-no-hook',
      'Hooks read the context.',
      { path: '^mobile/context/' },
      { path: '^mobile/src/hooks/' },
    ),
    forbid(
      'views-use-hooks',
      'Screens and components reach data through hooks.',
      { path: '^mobile/src/(screens|components)/' },
      { path: '^mobile/src/(api|offline)/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'screens-come-first',
      'Only the navigators import screens.',
      { path: '^mobile/(src|context)/', pathNot: '^mobile/src/navigation/' },
      { path: '^mobile/src/screens/' },
    ),
    forbid(
      'data-knows-no-view',
      'api/, offline/ and lib/ lie below hooks and components.',
      { path: '^mobile/src/(api|offline|lib)/' },
      {
        path: '^mobile/(context|src/(hooks|components|navigation))/',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'platform-comes-last',
      'Device services know nothing of the app above them.',
      { path: '^mobile/src/platform/' },
      { path: '^mobile/(context|src/(api|offline|hooks|components|navigation))/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/(android|ios|dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    combinedDependencies: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
