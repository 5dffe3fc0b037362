import fs from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const EXCLUDE_RECORDINGS = '<exclude domain="file" path="recordings" />';
// Android skips the whole cloud backup of an app above 25 MB, which a few dozen page images reach.
const EXCLUDE_IMAGES = '<exclude domain="file" path="images" />';

/** Applies up to API level 30. */
const BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${EXCLUDE_RECORDINGS}
  ${EXCLUDE_IMAGES}
</full-backup-content>
`;

/** Applies from API level 31. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUDE_RECORDINGS}
    ${EXCLUDE_IMAGES}
  </cloud-backup>
  <device-transfer>
    ${EXCLUDE_RECORDINGS}
  </device-transfer>
</data-extraction-rules>
`;

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'backup_rules.xml'), BACKUP_RULES);
      await fs.writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/** Keeps the database and the settings in Android's backups, and the recordings out of them. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withAndroidBackupRules;
