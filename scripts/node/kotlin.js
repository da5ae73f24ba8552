import { execFileSync, spawnSync } from 'node:child_process';

/* Paths are from the project's root, where npm runs its scripts. */

const SOURCES = [
  'modules/scroll-observer/android/src/main/java/app/scrolldistance/observer/core',
  'modules/scroll-observer/jvm/bench',
];
const JAR = '.cache/kotlin/bench.jar';

export const hasKotlin = () => !spawnSync('kotlinc', ['-version']).error;

/** Compiles the Android-free Kotlin, with the programs that drive it. */
export const compileKotlin = () =>
  execFileSync('kotlinc', [...SOURCES, '-include-runtime', '-d', JAR], { stdio: 'inherit' });

/** The arguments with which `java` runs one of those programs. */
export const javaArguments = (program, ...args) => [
  '-Duser.timezone=UTC',
  '-cp',
  JAR,
  `app.scrolldistance.observer.core.${program}`,
  ...args.map(String),
];
