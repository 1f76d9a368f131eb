import { analyzeBundle, findBundleErrors } from './bundle-analysis';

const EMPTY_MODULE = '__d(function(){});';
const DATA_MODULE = '__d(function(g,r,i,a,m){m.exports=["Łódź"]});';
const GAZETTEER_PATH = 'src/modules/journeys/data/towns.json';

function buildBundle(codeByPath) {
  const files = {
    'node_modules/metro-runtime/require.js': '!(function(){})();',
    'index.js': EMPTY_MODULE,
    ...codeByPath,
  };
  return {
    code: [...Object.values(files), '__r(0);'].join('\n'),
    sources: Object.keys(files).map(filePath => `/dev/app/${filePath}`),
    projectRoot: '/dev/app',
  };
}

function buildAnalysis(overrides) {
  return {
    codeBytes: 1,
    gazetteerBytes: 0,
    developmentFiles: [],
    ...overrides,
  };
}

describe('analyzeBundle', () => {
  it.each(['dev/index.js', 'test/fakes/push.ts', 'bench/scan.bench.ts'])(
    'lists %s as a development file',
    filePath => {
      const bundle = buildBundle({ [filePath]: EMPTY_MODULE });

      expect(analyzeBundle(bundle).developmentFiles).toEqual([filePath]);
    },
  );

  it("ignores a dependency's own dev directory", () => {
    const bundle = buildBundle({ 'node_modules/map/dev/log.js': EMPTY_MODULE });

    expect(analyzeBundle(bundle).developmentFiles).toEqual([]);
  });

  it('measures gazetteer data in bytes', () => {
    const bundle = buildBundle({ [GAZETTEER_PATH]: DATA_MODULE });

    expect(analyzeBundle(bundle).gazetteerBytes).toBe(
      Buffer.byteLength(DATA_MODULE),
    );
  });

  it('measures a module that spans several lines', () => {
    const moduleCode = '__d(function(g,r,i,a,m){m.exports=`Derby\nLeeds`});';
    const bundle = buildBundle({ [GAZETTEER_PATH]: moduleCode });

    expect(analyzeBundle(bundle).gazetteerBytes).toBe(moduleCode.length);
  });

  it('excludes gazetteer data from codeBytes', () => {
    const smallBundle = buildBundle({ [GAZETTEER_PATH]: EMPTY_MODULE });
    const largeBundle = buildBundle({ [GAZETTEER_PATH]: DATA_MODULE });

    expect(analyzeBundle(largeBundle).codeBytes).toBe(
      analyzeBundle(smallBundle).codeBytes,
    );
  });

  it.each(['src/modules/journeys/data/load-towns.ts', 'app.config.json'])(
    'counts %s as code',
    filePath => {
      const bundle = buildBundle({ [filePath]: DATA_MODULE });

      expect(analyzeBundle(bundle).codeBytes).toBe(
        Buffer.byteLength(bundle.code),
      );
    },
  );

  it('rejects a source map with a different module count', () => {
    const { sources } = buildBundle({ 'App.tsx': EMPTY_MODULE });

    expect(() => analyzeBundle({ ...buildBundle({}), sources })).toThrow(
      'the first module is App.tsx, expected index.js',
    );
  });
});

describe('findBundleErrors', () => {
  it('names each development file', () => {
    const analysis = buildAnalysis({ developmentFiles: ['dev/index.js'] });

    expect(findBundleErrors('ios', analysis)).toEqual([
      'The ios bundle contains dev/index.js',
    ]);
  });

  it('accepts Android code one byte below the limit', () => {
    const analysis = buildAnalysis({ codeBytes: 4_619_999 });

    expect(findBundleErrors('android', analysis)).toEqual([]);
  });

  it('rejects Android code at the limit', () => {
    const analysis = buildAnalysis({ codeBytes: 4_620_000 });

    expect(findBundleErrors('android', analysis)).toEqual([
      'The android bundle has 4620000 bytes of code, expected fewer than 4620000',
    ]);
  });
});
