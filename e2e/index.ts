// One process runs every flow, so that they share one dev server and one browser.
import './interactivePages.flow';
import './lesson.flow';
import './journal.flow';
import './toast.flow';
import './workEditor.flow';
import './workPdf.flow';
