import type { Action } from '@waystamp/domain/records';

/** Each edit appends a unique token to an item's text, and each file's bytes are one token. */
export function listTokens(content): string[] {
  return (content?.notes ?? content?.description)?.split(' ') ?? [];
}

export function appendToken<Content extends object>(content: Content, token: string): Content {
  const field = 'notes' in content ? 'notes' : 'description';
  return { ...content, [field]: [...listTokens(content), token].join(' ') };
}

/** `timelineIndex` is the length of the timeline that the actor saw. */
export function describeAction(
  itemId: string,
  action: Action,
  actorId: string,
  timelineIndex: number,
): string {
  return `${itemId} ${action} by ${actorId} at index ${timelineIndex}`;
}

/** What the users did, recorded without any knowledge of how the data layer works. */
export class Model {
  /** `<item id> <token>` for each saved edit and file that no user has chosen to give up. */
  readonly requiredTokens = new Set<string>();
  /** The same for every edit and file, including those given up. */
  readonly savedTokens = new Set<string>();
  readonly attemptedActions = new Set<string>();
  readonly confirmedActions = new Set<string>();
  /** How often each kind of event occurred. */
  readonly statistics: Record<string, number> = {};
  private tokenCount = 0;

  createToken(): string {
    this.tokenCount += 1;
    return `t${this.tokenCount}`;
  }

  recordSaved(itemId: string, tokens: string[]): void {
    for (const token of tokens) {
      this.requiredTokens.add(`${itemId} ${token}`);
      this.savedTokens.add(`${itemId} ${token}`);
    }
  }

  /** Only tokens that the user saw may be given up: by a discard, a removal or a conflict choice. */
  recordGivenUp(itemId: string, tokens: string[]): void {
    for (const token of tokens) this.requiredTokens.delete(`${itemId} ${token}`);
  }

  countEvent(name: string): void {
    this.statistics[name] = (this.statistics[name] ?? 0) + 1;
  }
}
