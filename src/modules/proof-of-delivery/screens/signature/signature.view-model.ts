import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useCallback, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { MIN_SIGNER_NAME_LENGTH } from '../../../../domain/pod';
import { useServices } from '../../../../shared/context/services.context';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard.hook';
import type { RootStackParamList } from '../../../../shared/routes';
import { useBooking } from '../../../bookings/hooks/use-bookings.hook';
import { useTargetLabel } from '../../../media/hooks/use-target-label.hook';
import { recordSignature } from '../../repositories/pod.repository';
import type { Segment } from '../../utils/signature-path.util';
import { createSignatureSvg, hasStroke } from '../../utils/signature.util';
import {
  signatureFormSchema,
  type SignatureFormValues,
} from '../../signature-form.schema';

interface SignatureViewModel {
  subtitle: string | undefined;
  isCancelled: boolean;
  control: Control<SignatureFormValues>;
  segments: readonly Segment[];
  padHint: string;
  isNameEmpty: boolean;
  areRemarksVisible: boolean;
  canAccept: boolean;
  acceptSignature: Action;
  addSegment: (segment: Segment) => void;
  clearSignature: () => void;
  fillContactName: () => void;
  showRemarks: () => void;
}

export function useSignatureViewModel({
  bookingId,
  stopId,
}: RootStackParamList['Signature']): SignatureViewModel {
  const session = useSession();
  const { files, haptics } = useServices();
  const booking = useBooking(bookingId);
  const stop = booking?.stops.find(({ id }) => id === stopId);
  const [segments, setSegments] = useState<readonly Segment[]>([]);
  const [areRemarksVisible, setAreRemarksVisible] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(signatureFormSchema),
    defaultValues: { signerName: '', caption: '' },
  });
  const [signerName, caption] = useWatch({
    control,
    name: ['signerName', 'caption'],
  });
  const isCancelled = booking?.status === 'cancelled';
  const isSigned = hasStroke(segments);
  const hasName = signerName.trim().length >= MIN_SIGNER_NAME_LENGTH;

  const closeScreen = useDiscardGuard(
    segments.length > 0 || signerName !== '' || caption !== '',
    {
      title: 'Discard this signature?',
      message: 'The signature, name and remarks won’t be saved.',
    },
  );

  const acceptSignature = useAction<[]>(
    handleSubmit(async values => {
      await recordSignature(session, files, {
        ...values,
        bookingId,
        stopId,
        svg: createSignatureSvg(segments),
      });
      haptics.playEffect('success');
      closeScreen();
    }),
  );

  const addSegment = useCallback((segment: Segment) => {
    setSegments(current => [...current, segment]);
    Keyboard.dismiss();
  }, []);

  return {
    subtitle: useTargetLabel({ bookingId, stopId }),
    isCancelled,
    control,
    segments,
    padHint:
      isSigned && !hasName ? 'Now add the printed name' : 'Sign above the line',
    isNameEmpty: signerName === '',
    areRemarksVisible,
    canAccept: isSigned && hasName && !isCancelled,
    acceptSignature,
    addSegment,
    clearSignature: () => setSegments([]),
    fillContactName: () => setValue('signerName', stop?.contactName ?? ''),
    showRemarks: () => setAreRemarksVisible(true),
  };
}
