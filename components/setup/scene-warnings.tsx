import { Banner } from '@/components/ui/banner';
import { useSession } from '@/store/session-store';

export function LowLightWarning() {
  const dark = useSession(({ camera }) => camera.delivering && camera.status?.lowLight);
  if (!dark) return null;
  return <Banner title="Low light" detail="The finish may be missed. Find a brighter spot." />;
}

export function SceneWarnings() {
  const moved = useSession((state) => state.line === 'moved');
  return (
    <>
      {moved && <Banner title="Camera moved – re-place the line" />}
      <LowLightWarning />
    </>
  );
}
