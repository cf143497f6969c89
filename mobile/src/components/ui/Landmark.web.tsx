import type { LandmarkProps } from './landmarkProps';

/** A View takes its element from its role, so a change of role would remount all that it holds. */
export function Landmark({ role, label, children }: LandmarkProps) {
  return (
    <div
      role={role}
      aria-label={role && label}
      className="relative z-0 flex min-h-0 min-w-0 flex-1 flex-col outline-none"
    >
      {children}
    </div>
  );
}
