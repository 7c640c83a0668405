import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PreviewCookies } from './preview-cookies';

/** Returns the cookies that the next preview gets after responses to `target` have set `cookieTexts`. */
function restoreCookies(target, ...cookieTexts) {
  const cookies = new PreviewCookies('token');
  for (const text of cookieTexts) cookies.recordCookies(target, { headerLines: [`Set-Cookie: ${text}`] });
  const { pathname } = new URL(cookies.createEntryUrl('http://localhost:8080/', 8080));
  const [, , ...cookieLines] = cookies.answerEntryRequest(pathname, 8080).headerLines;
  return cookieLines.map((line) => line.replace('Set-Cookie: ', ''));
}

function removeMarker(cookieText) {
  const request = { headers: new Map([['cookie', cookieText]]), rawHeaders: [['Cookie', cookieText]] };
  return new PreviewCookies('token').removeMarker(request);
}

test('only the latest value of a cookie is restored', () => {
  assert.deepEqual(restoreCookies('/', 'session=old', 'session=new'), ['session=new; Path=/']);
});

test('a cookie without a path keeps the directory of the page that set it', () => {
  assert.deepEqual(restoreCookies('/admin/login.php?next=/a/b', 'a=1'), ['a=1; Path=/admin']);
});

test('restoring a cookie does not extend its lifetime', ({ mock }) => {
  mock.method(Date, 'now', () => 0);

  assert.deepEqual(restoreCookies('/', 'a=1; Max-Age=60'), [
    'a=1; Expires=Thu, 01 Jan 1970 00:01:00 GMT; Path=/',
  ]);
});

test('a request with another token gets no cookies', () => {
  assert.equal(new PreviewCookies('token').answerEntryRequest('/howdah-preview-guess/', 8080), undefined);
});

test('PHP does not see the marker cookie', () => {
  assert.deepEqual(removeMarker('a=1; howdah_preview=token').rawHeaders, [['Cookie', 'a=1']]);
});

test('a request without the marker cookie is not from the preview', () => {
  assert.equal(removeMarker('a=1'), undefined);
});
