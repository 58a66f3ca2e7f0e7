import { useStore } from 'zustand';

import type { HandsFreeMachine } from '@/stores/handsFree/handsFreeMachine';

import { CommandChips } from './CommandChips';
import { LoopStatus } from './LoopStatus';
import { StoppedStatus } from './StoppedStatus';

/** The only part of the screen that renders when the phase changes. */
export function Footer({ machine: { store, dispatch } }: { machine: HandsFreeMachine }) {
  const { phase, notice, exchange, cardIndex } = useStore(store);

  if (phase.type === 'paused' || phase.type === 'ended') {
    return <StoppedStatus phase={phase} onResume={() => dispatch({ type: 'resumePressed' })} />;
  }

  function getStatus() {
    if (phase.type === 'speaking' || phase.type === 'playing') return phase.type;
    return 'status' in phase ? phase.status : 'starting';
  }

  return (
    <>
      {exchange && (
        <CommandChips
          exchange={exchange}
          cardIndex={cardIndex}
          isDisabled={phase.type === 'sending'}
          onCommand={(command) => dispatch({ type: 'commandPressed', command })}
        />
      )}
      <LoopStatus
        status={getStatus()}
        notice={notice}
        onPause={() => dispatch({ type: 'pausePressed' })}
        onSkip={() => dispatch({ type: 'skipPressed' })}
      />
    </>
  );
}
