// Draws one heavy image for images.js, and ends.
import { drawImage } from './drawImage.js';

process.once('message', async (task) => process.send(await drawImage(task), () => process.exit()));
