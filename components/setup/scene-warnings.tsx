import { Banner } from '@/components/ui/banner';
import { useCameraStore } from '@/store/camera-store';
import { useSetupStore } from '@/store/setup-store';

export function SceneWarnings() {
  const moved = useSetupStore((state) => state.line === 'moved');
  const dark = useCameraStore(
    ({ status, deliveredNs }) => deliveredNs !== null && status?.lowLight,
  );
  return (
    <>
      {moved && <Banner title="Camera moved – re-place the line" />}
      {dark && (
        <Banner title="Low light" detail="The finish may be missed. Find a brighter spot." />
      )}
    </>
  );
}
