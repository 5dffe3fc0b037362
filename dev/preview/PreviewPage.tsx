import { useRef, useState, type CSSProperties, type ReactElement } from 'react';

import { palette } from '../../app/design-system/tokens/palette';
import { DEFAULT_PREVIEW_OPTIONS, PREVIEW_CHOICES, type PreviewControls } from './previewOptions';

function formatOptionLabel(identifier: string): string {
  return identifier.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** The app in a frame the size of a phone, beside the menu that controls its stand-ins. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [options, setOptions] = useState(DEFAULT_PREVIEW_OPTIONS);
  const [words, setWords] = useState('');
  const getControls = (): PreviewControls | undefined =>
    frameRef.current?.contentWindow?.readlarkPreview;

  function changeOption(name: string, value: string): void {
    const newOptions = { ...options, [name]: value };
    setOptions(newOptions);
    getControls()?.setOptions(newOptions);
  }

  function sayWords(): void {
    getControls()?.sayWords(words);
    setWords('');
  }

  async function loadSampleData(): Promise<void> {
    await getControls()?.loadSampleData();
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main style={styles.page}>
      <iframe
        ref={frameRef}
        title="Readlark"
        src="?app"
        style={styles.phone}
        onLoad={() => getControls()?.setOptions(options)}
      />
      <section style={styles.menu}>
        <h1 style={styles.text}>Readlark preview</h1>
        <p style={styles.text}>
          <b>To try Read,</b> open a passage in the Library tab and tap Read. A simulated learner
          reads it. The preview has no microphone and no sound, and its camera always sees one
          sample page.
        </p>
        {Object.entries(PREVIEW_CHOICES).map(([name, values]) => (
          <label key={name} style={styles.row}>
            {name}
            <select
              style={styles.control}
              onChange={(event) => changeOption(name, event.target.value)}
            >
              {values.map((value) => (
                <option key={value} value={value}>
                  {formatOptionLabel(value)}
                </option>
              ))}
            </select>
          </label>
        ))}
        <form action={sayWords} style={styles.row}>
          <input
            aria-label="Words to say"
            placeholder="Set reading to silent, then type words"
            value={words}
            style={{ ...styles.control, flex: 1 }}
            onChange={(event) => setWords(event.target.value)}
          />
          <button style={styles.button}>Say</button>
        </form>
        <button style={styles.button} onClick={() => void loadSampleData()}>
          Load sample data
        </button>
      </section>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 40,
    padding: 16,
    overflow: 'auto',
    font: '14px/1.5 system-ui, sans-serif',
    color: palette.gray900,
    background: palette.gray100,
  },
  phone: { width: 390, height: 'min(844px, 100vh - 32px)', border: 0, borderRadius: 32 },
  menu: { width: 330, display: 'grid', gap: 10 },
  text: { margin: 0 },
  row: {
    display: 'flex',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: 8,
    textTransform: 'capitalize',
  },
  control: { width: 180, padding: 8, border: 0, borderRadius: 8, background: palette.white },
  button: {
    padding: '10px 16px',
    border: 0,
    borderRadius: 20,
    fontWeight: 600,
    color: palette.blue900,
    background: palette.blue300,
  },
} satisfies Record<string, CSSProperties>;
