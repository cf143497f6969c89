import { Activity, type ReactNode } from 'react';

interface Props {
  keys: string[];
  shown: string | undefined;
  /** One that is drawn unseen when there is time, and asks for nothing until it is opened. */
  prepared?: string;
  descriptors: Record<string, { render: () => ReactNode }>;
}

/** Shows one of a navigator's screens, and keeps the others as they were left. */
export function BrowserPages({ keys, shown, prepared, descriptors }: Props) {
  return (
    <div className="relative z-0 min-h-0 min-w-0 flex-1 overflow-clip bg-page">
      {keys.map((key) => (
        <div
          key={key}
          aria-hidden={key !== shown || undefined}
          className={`absolute inset-0 z-0 flex-col ${key === shown ? 'flex' : 'hidden'}`}
        >
          <Activity mode={key === prepared ? 'hidden' : 'visible'}>
            {descriptors[key]?.render()}
          </Activity>
        </div>
      ))}
    </div>
  );
}
