import { z } from 'zod';

import { runCommand } from './runCommand';

const appleModulesSchema = z.object({
  modules: z.array(
    z.object({
      modules: z.array(z.object({ class: z.string() })),
      pods: z.array(z.object({ podName: z.string(), podspecDir: z.string() })),
    }),
  ),
});

const androidProjectSchema = z.object({
  sourceDir: z.string(),
  modules: z.array(z.object({ classifier: z.string() })),
});
const androidModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(androidProjectSchema) })),
});

const libraryPlatformsSchema = z.object({
  ios: z.object({ podspecPath: z.string() }).optional(),
  android: z.object({ sourceDir: z.string() }).optional(),
});
const librariesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: libraryPlatformsSchema })),
});

function runAutolinking(command: string, platform: string): unknown {
  const options = ['--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', ['expo-modules-autolinking', command, ...options]));
}

/** Returns the React Native libraries that are not Expo modules. */
function getLibraries(platform: 'ios' | 'android'): z.infer<typeof libraryPlatformsSchema>[] {
  const { dependencies } = librariesSchema.parse(runAutolinking('react-native-config', platform));
  return Object.values(dependencies).map(({ platforms }) => platforms);
}

export function resolveIosLinking(): { moduleClasses: string[]; podspecPaths: string[] } {
  const { modules } = appleModulesSchema.parse(runAutolinking('resolve', 'apple'));
  const pods = modules.flatMap((linkedModule) => linkedModule.pods);
  return {
    moduleClasses: modules.flatMap((linked) => linked.modules.map((entry) => entry.class)),
    podspecPaths: [
      ...pods.map(({ podspecDir, podName }) => `${podspecDir}/${podName}.podspec`),
      ...getLibraries('ios').flatMap(({ ios }) => ios?.podspecPath ?? []),
    ],
  };
}

export function resolveAndroidLinking(): { moduleClasses: string[]; sourceDirectories: string[] } {
  const { modules } = androidModulesSchema.parse(runAutolinking('resolve', 'android'));
  const projects = modules.flatMap((linkedModule) => linkedModule.projects);
  return {
    moduleClasses: projects.flatMap((project) => project.modules.map((entry) => entry.classifier)),
    sourceDirectories: [
      ...projects.map(({ sourceDir }) => sourceDir),
      ...getLibraries('android').flatMap(({ android }) => android?.sourceDir ?? []),
    ],
  };
}
