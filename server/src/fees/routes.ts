import { paymentRequest, type PaymentReply } from '@takhti/domain';
import { Router } from 'express';
import { ownerOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { parse, sendProblem } from '../http/problems';

export function feeRoutes({ writer, clock }: ServerContext): Router {
  return Router().post('/payments', async (request, response) => {
    const owner = ownerOf(request);
    const { id, at = clock(), ...payload } = parse(paymentRequest, request.body);
    const { verdict } = await writer.applyCommand(owner, { id, type: 'payment.record', at, payload });
    if (!verdict.ok) return sendProblem(response, verdict.problem, 422);
    // With no number, the id was that of some other kind of command.
    if (!verdict.receiptNo) return sendProblem(response, { code: 'idTaken', field: 'id' });
    response.json({ id, receiptNo: verdict.receiptNo } satisfies PaymentReply);
  });
}
