import { SERVER_URL } from './addresses';
import type { Phone } from './phone';

/** Passes each later response from `pathPattern` through `editBody`, and refreshes the screen. */
export async function editResponses(phone: Phone, pathPattern: string, editBody) {
  await phone.page.route(`${SERVER_URL}/api/v1${pathPattern}`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });
  await phone.returnToForeground();
}
