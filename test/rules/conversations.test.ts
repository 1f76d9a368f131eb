import { where } from 'firebase/firestore/lite';
import { DAY_MS } from '../../src/domain/duration';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/message';
import { DRIVER_ID } from '../support/builders';
import { setUpRulesProject } from './rules-project';
import {
  buildConversationWrite,
  buildDriverWrite,
  buildMessageWrite,
  buildReceiptWrite,
  CONTROLLER_ID,
  OTHER_DRIVER_ID,
} from './writes';

const { admin, driver, otherDriver, controller } = setUpRulesProject(
  'demo-rules-conversations',
);

describe('a conversation between drivers', () => {
  const conversationId = `${DRIVER_ID}_${OTHER_DRIVER_ID}`;
  const conversationPath = `conversations/${conversationId}`;

  it('accepts a first message before its summary exists', async () => {
    const write = buildMessageWrite(
      { senderId: OTHER_DRIVER_ID },
      conversationId,
    );

    expect(await otherDriver.canWrite(write)).toBe(true);
  });

  it('lets a participant list its messages before it exists', async () => {
    expect(await otherDriver.canList(`${conversationPath}/messages`)).toBe(
      true,
    );
  });

  it('hides its summary from controllers', async () => {
    await admin.commitWrites(buildConversationWrite(conversationId));

    expect(await controller.canGet(conversationPath)).toBe(false);
  });

  it("is not exposed by a controller's query for the driver's conversations", async () => {
    expect(
      await controller.canList(
        'conversations',
        where('participantIds', 'array-contains', DRIVER_ID),
      ),
    ).toBe(false);
  });

  it('hides its messages from controllers', async () => {
    expect(await controller.canList(`${conversationPath}/messages`)).toBe(
      false,
    );
  });

  it("refuses a controller's message", async () => {
    const write = buildMessageWrite(
      { senderId: CONTROLLER_ID },
      conversationId,
    );

    expect(await controller.canWrite(write)).toBe(false);
  });

  it("refuses a controller's read receipt", async () => {
    const write = buildReceiptWrite({ id: CONTROLLER_ID }, conversationId);

    expect(await controller.canWrite(write)).toBe(false);
  });
});

describe('a conversation with the controllers', () => {
  it("accepts a controller's message", async () => {
    expect(
      await controller.canWrite(buildMessageWrite({ senderId: CONTROLLER_ID })),
    ).toBe(true);
  });

  it("accepts a controller's read receipt", async () => {
    expect(
      await controller.canWrite(buildReceiptWrite({ id: CONTROLLER_ID })),
    ).toBe(true);
  });

  it("refuses another driver's message", async () => {
    expect(
      await otherDriver.canWrite(
        buildMessageWrite({ senderId: OTHER_DRIVER_ID }),
      ),
    ).toBe(false);
  });

  it("refuses another driver's read receipt", async () => {
    expect(
      await otherDriver.canWrite(buildReceiptWrite({ id: OTHER_DRIVER_ID })),
    ).toBe(false);
  });

  it("is not exposed by a driver's query for the controllers' conversations", async () => {
    expect(
      await otherDriver.canList(
        'conversations',
        where('participantIds', 'array-contains', 'controller'),
      ),
    ).toBe(false);
  });
});

describe.each([
  ['unsorted participants', `${DRIVER_ID}_controller`],
  ['one participant', DRIVER_ID],
  ['the same participant twice', `${DRIVER_ID}_${DRIVER_ID}`],
  ['three participants', `controller_${DRIVER_ID}_${OTHER_DRIVER_ID}`],
  ['an unknown participant', `${DRIVER_ID}_driver-9`],
])('a conversation id with %s', (_, conversationId) => {
  it('refuses a message', async () => {
    expect(await driver.canWrite(buildMessageWrite({}, conversationId))).toBe(
      false,
    );
  });

  it('refuses a read receipt', async () => {
    expect(await driver.canWrite(buildReceiptWrite({}, conversationId))).toBe(
      false,
    );
  });
});

describe('a message', () => {
  it('is accepted although the company has since renamed its sender', async () => {
    await admin.commitWrites(buildDriverWrite({ name: 'Alex Hart-Jones' }));

    expect(await driver.canWrite(buildMessageWrite())).toBe(true);
  });

  it.each(['2001-01-01', '2099-01-01'])(
    'is accepted from a clock set to %s',
    async date => {
      expect(
        await driver.canWrite(buildMessageWrite({ sentAt: new Date(date) })),
      ).toBe(true);
    },
  );

  describe.each(['é', 'e\u0301', '🚚'])('made of %s', text => {
    const body = text.repeat(MAX_MESSAGE_LENGTH / text.length);

    it("is accepted at the app's limit", async () => {
      expect(await driver.canWrite(buildMessageWrite({ body }))).toBe(true);
    });

    it("is refused 1 character over the app's limit", async () => {
      expect(
        await driver.canWrite(buildMessageWrite({ body: `${body}x` })),
      ).toBe(false);
    });
  });
});

describe('a read receipt', () => {
  function buildReceiptAt(timeMs: number) {
    return buildReceiptWrite({ readUntil: new Date(timeMs), revision: timeMs });
  }

  it('cannot move backwards', async () => {
    await driver.commitWrites(buildReceiptAt(2000));

    expect(await driver.canWrite(buildReceiptAt(1999))).toBe(false);
  });

  it('cannot cover future messages', async () => {
    expect(await driver.canWrite(buildReceiptAt(Date.now() + DAY_MS))).toBe(
      false,
    );
  });
});
