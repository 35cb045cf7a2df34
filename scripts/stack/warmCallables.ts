import type { Addresses } from '@waystamp/dev/addresses';

/** Each request is refused: it starts the callable's worker, and sends no mail. */
const WARM_UP_INPUTS = {
  requestSignInCode: {},
  verifySignInCode: { challengeId: 'warm-up', code: '' },
  checkSession: {},
  transitionItem: {},
};

/** The emulator starts a process for each callable on its first request, which takes a second. */
export async function warmCallables({ functionsUrl }: Addresses): Promise<void> {
  await Promise.all(
    Object.entries(WARM_UP_INPUTS).map(([name, data]) =>
      fetch(`${functionsUrl}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data }),
      }),
    ),
  );
}
