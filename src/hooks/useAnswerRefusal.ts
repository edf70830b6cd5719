import { useDispatch } from 'react-redux';

import { answerRefusalRead } from '../utils/store/store';
import { useAppState } from './useSnapshot';

/** Why a notification's button changed nothing, until the user has read it. */
export function useAnswerRefusal() {
  const dispatch = useDispatch();
  const reason = useAppState(({ answerRefusal }) => answerRefusal);
  return reason === null ? null : { reason, dismiss: () => void dispatch(answerRefusalRead()) };
}
