import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { create, useStore } from 'zustand';
import type { Checkpoint } from '../../src/services/generated/api';
import { httpClient } from '../../src/services/httpClient';
import { fakeDeviceStore } from '../device/fakeDeviceStore';
import { buildDemoCode, type DemoCode } from '../seed/demoCodes';

const useDemoCodes = create(() => ({
  codes: JSON.parse(process.env.EXPO_PUBLIC_DEMO_CODES ?? '[]') as DemoCode[],
}));

// A checkpoint created in the preview can be scanned there too.
httpClient.interceptors.response.use((response) => {
  if (response.config.method === 'post' && response.config.url === '/checkpoints') {
    const code = buildDemoCode('New', response.data as Checkpoint);
    useDemoCodes.setState(({ codes }) => ({ codes: uniqBy([code, ...codes], ({ value }) => value) }));
  }
  return response;
});

export function ScanPanel() {
  const { scanListener } = useStore(fakeDeviceStore);
  const { codes } = useDemoCodes();
  const [typedValue, setTypedValue] = useState('');
  if (!scanListener) return null;

  const { method, onValue } = scanListener;
  const inputLabel = method === 'qr' ? 'QR payload' : 'Tag UID';
  return (
    <section className="preview-panel">
      <h2>{method === 'qr' ? 'Show the camera a code' : 'Hold a tag to the phone'}</h2>
      {codes
        .filter((code) => code.method === method)
        .map(({ label, value }) => (
          <button key={value} onClick={() => onValue(value)}>
            {label}
          </button>
        ))}
      <form action={() => onValue(typedValue)}>
        <input
          type="text"
          aria-label={inputLabel}
          placeholder={inputLabel}
          value={typedValue}
          onChange={(event) => setTypedValue(event.target.value)}
        />
        <button>Read</button>
      </form>
    </section>
  );
}
