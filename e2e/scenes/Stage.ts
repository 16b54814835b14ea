import {expect, type Page, type Request} from '@playwright/test';
import {personId, type PersonName} from '../../dev/demo/people';
import {openSession} from '../../server/src/accounts/sessions';
import type {Town} from '../../test/support/Town';

const patienceMs = 30_000;

export type Step = (stage: Stage) => Promise<unknown>;

/** One page on the demo world, for scenes to play on. */
export class Stage {
  private readonly awaited = new Set<Request>();

  constructor(
    readonly page: Page,
    readonly town: Town,
  ) {
    page.setDefaultTimeout(patienceMs);
    page.on('request', request => {
      // The map's worker comes from a blob, which may never report its end.
      if (request.url().startsWith('http')) {
        this.awaited.add(request);
      }
    });
    page.on('requestfinished', request => this.stopAwaiting(request));
    page.on('requestfailed', request => this.stopAwaiting(request));
  }

  async play(steps: Step[]) {
    for (const step of steps) {
      await step(this);
      await this.settle();
    }
  }

  stopAwaiting(request: Request) {
    this.awaited.delete(request);
  }

  /** Loads a page afresh. Requests of the old one never report their end. */
  async load(address: string) {
    await this.page.goto('about:blank');
    this.awaited.clear();
    await this.page.goto(address);
  }

  /** One of the demo's people, on a device of their own. */
  async caller(name: PersonName) {
    const {server, clock} = this.town.backend;
    const context = {db: server.db, now: clock.now()};
    const {token} = await openSession(context, personId(name));
    return this.town.caller(token);
  }

  /** The top sheet, or else the page. */
  async front() {
    const sheets = this.page.getByRole('dialog');
    return (await sheets.count()) ? sheets.last() : this.page;
  }

  /** Waits until every answer has arrived and been drawn. */
  async settle() {
    const stillAwaited = async () => {
      const before = [...this.awaited];
      await this.page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
      return [...before, ...this.awaited].map(request => request.url());
    };
    await expect
      .poll(stillAwaited, {intervals: [20], timeout: patienceMs})
      .toEqual([]);
  }
}
