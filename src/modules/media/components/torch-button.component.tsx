import type { ReactElement } from 'react';
import { IconButton } from '../../../shared/components/ui/icon-button.component';
import type { CameraSession } from '../hooks/use-camera-session.hook';

export function TorchButton({
  torch,
}: Pick<CameraSession, 'torch'>): ReactElement | null {
  return (
    torch && (
      <IconButton
        icon={torch.isOn ? 'flashlight' : 'flashlight-outline'}
        label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
        tone={torch.isOn ? 'solid' : 'neutral'}
        onPress={torch.toggle}
      />
    )
  );
}
