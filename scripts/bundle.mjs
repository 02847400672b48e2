/** Compiles the release bundles to Hermes bytecode in build/, and checks their size and sources. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MB = 1_000_000;
const BYTECODE_LIMIT_MB = 8;
const DEV_DIRECTORIES = ['dev', 'server/dev'];
const HERMESC_PATH_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectRoot = fileURLToPath(new URL('..', import.meta.url));
const require = createRequire(import.meta.url);

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(command, args) {
  execFileSync(command, args, { cwd: projectRoot, stdio: 'inherit' });
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
function buildBundle(platform) {
  const outputDirectory = path.join(projectRoot, 'build', platform);
  const scriptPath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(
    path.join(
      getPackageDirectory('hermes-compiler'),
      'hermesc',
      HERMESC_PATH_BY_HOST[process.platform],
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      scriptPath,
    ],
  );
  return { bytecodePath, sourceMapPath };
}

function listDevSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.filter(source =>
    DEV_DIRECTORIES.some(directory =>
      path
        .resolve(projectRoot, source)
        .startsWith(path.join(projectRoot, directory, path.sep)),
    ),
  );
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of PLATFORMS) {
  const { bytecodePath, sourceMapPath } = buildBundle(platform);
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb >= BYTECODE_LIMIT_MB) {
    reportFailure(
      `${platform}: bytecode must be under ${BYTECODE_LIMIT_MB} MB`,
    );
  }
  for (const source of listDevSources(sourceMapPath)) {
    reportFailure(`${platform}: bundle contains development module ${source}`);
  }
}
