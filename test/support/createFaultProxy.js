import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { HOST } from '../../dev/emulators/project.js';
import { TEST_PORTS } from '../../dev/emulators/testEmulators.js';
import { closeLater } from './opened.js';

// A loopback link to one emulator that can fail the ways a phone's connection does.
const createFaultProxy = async (emulatorName) => {
  const sockets = new Set();
  let link = { refuses: false, carriesRequests: true, carriesAnswers: true };

  const relay = (from, to, carries) => {
    sockets.add(from);
    from.setNoDelay();
    from.on('data', (bytes) => carries() && to.write(bytes));
    from.on('end', () => to.end());
    from.on('error', () => to.destroy());
    from.on('close', () => sockets.delete(from));
  };

  const server = createServer((phone) => {
    if (link.refuses) {
      phone.destroy();
      return;
    }
    const emulator = connect(TEST_PORTS[emulatorName], HOST);
    relay(phone, emulator, () => link.carriesRequests);
    relay(emulator, phone, () => link.carriesAnswers);
  }).listen(0, HOST);
  await once(server, 'listening');

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  closeLater(() => {
    server.close();
    dropConnections();
  });

  return {
    ports: { [emulatorName]: server.address().port },
    cut: () => {
      link = { ...link, refuses: true };
      dropConnections();
    },
    hang: () => {
      link = { ...link, carriesRequests: false, carriesAnswers: false };
    },
    // Requests still reach the server and are carried out.
    loseAnswers: () => {
      link = { ...link, carriesAnswers: false };
    },
    // Connections that lost bytes cannot go on, so they end here.
    mend: () => {
      link = { refuses: false, carriesRequests: true, carriesAnswers: true };
      dropConnections();
    },
  };
};

export default createFaultProxy;
