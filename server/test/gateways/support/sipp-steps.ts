/** The steps of sipp scenarios, in which sipp plays the trunk and the contact's phone. */

function createResponse(status: string, tail = 'Content-Length: 0') {
  return `<send><![CDATA[
    SIP/2.0 ${status}
    [last_Via:]
    [last_From:]
    [last_To:];tag=trunk
    [last_Call-ID:]
    CSeq: [last_cseq_number] INVITE
    Contact: <sip:[local_ip]:[local_port]>
    ${tail}
  ]]></send>`;
}

function createRequest(method: string, sequenceNumber: number, tail: string) {
  return `<send><![CDATA[
    ${method} [next_url] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=[branch]
    From:[$callee];tag=trunk
    To:[$caller]
    Call-ID: [call_id]
    CSeq: ${sequenceNumber} ${method}
    Max-Forwards: 70
    ${tail}
  ]]></send>
  <recv response="200"/>`;
}

const SEND_OK = `<send><![CDATA[
  SIP/2.0 200 OK
  [last_Via:]
  [last_From:]
  [last_To:]
  [last_Call-ID:]
  [last_CSeq:]
  Content-Length: 0
]]></send>`;

const SESSION_DESCRIPTION = `Content-Type: application/sdp
  Content-Length: [len]

  v=0
  o=trunk 1 1 IN IP4 127.0.0.1
  s=-
  c=IN IP4 127.0.0.1
  t=0 0
  m=audio [audio_port] RTP/AVP 0 101
  a=rtpmap:0 PCMU/8000
  a=rtpmap:101 telephone-event/8000`;

export const RECEIVE_INVITE = `<recv request="INVITE" rrs="true"><action>
  <ereg regexp=".*" search_in="hdr" header="From:" assign_to="caller"/>
  <ereg regexp=".*" search_in="hdr" header="To:" assign_to="callee"/>
</action></recv>
<Reference variables="caller,callee"/>`;

export const SEND_TRYING = createResponse('100 Trying');
export const RING = createResponse('180 Ringing');
export const RING_WITH_EARLY_MEDIA = createResponse('183 Session Progress', SESSION_DESCRIPTION);
export const ANSWER = `${createResponse('200 OK', SESSION_DESCRIPTION)}<recv request="ACK"/>`;
export const HANG_UP = createRequest('BYE', 2, 'Content-Length: 0');
export const RECEIVE_HANG_UP = `<recv request="BYE"/>${SEND_OK}`;
export const RECEIVE_CANCEL = `<recv request="CANCEL"/>${SEND_OK}${refuseCall('487 Request Terminated')}`;

export function refuseCall(status: string) {
  return `${createResponse(status)}<recv request="ACK"/>`;
}

export function pauseFor(durationMs: number) {
  return `<pause milliseconds="${durationMs}"/>`;
}

export function pressKey(key: string) {
  const body = `Signal=${key}\nDuration=100`;
  return createRequest(
    'INFO',
    1,
    `Content-Type: application/dtmf-relay\nContent-Length: [len]\n\n${body}`,
  );
}

/** Challenges the INVITE. The scenario goes on if the digest is right, and answers 403 if not. */
export function requireDigest(username: string, password: string) {
  const challenge = 'WWW-Authenticate: Digest realm="trunk", nonce="5f3a9c"\nContent-Length: 0';
  return `${createResponse('401 Unauthorized', challenge)}
  <recv request="ACK"/>
  <recv request="INVITE"><action>
    <verifyauth assign_to="isAuthorized" username="${username}" password="${password}"/>
  </action></recv>
  <nop test="isAuthorized" next="authorized"/>
  ${refuseCall('403 Forbidden')}
  <nop next="end"/>
  <label id="authorized"/>`;
}
