// Who gets which response from every route. The ad belongs to the farmer, the service, document and
// verification request to the expert, and the topic and reply to the member. The other farmer and
// the other expert own listings of their own; the suspended and the leaving user are farmers.

// prettier-ignore
export const CALLERS = [
  "visitor", "member", "farmer", "expert", "otherFarmer", "otherExpert", "suspended", "leaving", "moderator",
];

// The last column names the request in `accessRequests.js`, where a route needs more than its address.
const TABLE = `
                                                       vis mem far exp oFa oEx sus lea mod
GET    /*                                              200 200 200 200 200 200 200 200 200 webPage
GET    /health                                         200 200 200 200 200 200 200 200 200
GET    /openapi.json                                   200 200 200 200 200 200 200 200 200
GET    /categories                                     200 200 200 200 200 200 200 200 200
GET    /products                                       200 200 200 200 200 200 200 200 200
GET    /products/proposal                              200 200 200 200 200 200 200 200 200
GET    /pictures/:id.png                               200 200 200 200 200 200 200 200 200 product
GET    /site                                           200 200 200 200 200 200 200 200 200
GET    /.well-known/assetlinks.json                    404 404 404 404 404 404 404 404 404
GET    /.well-known/apple-app-site-association         404 404 404 404 404 404 404 404 404
GET    /ilan/:id                                       200 200 200 200 200 200 200 200 200 ad
GET    /hizmet/:id                                     200 200 200 200 200 200 200 200 200 service
GET    /profil/:id                                     200 200 200 200 200 200 200 200 200 stranger
GET    /konu/:id                                       200 200 200 200 200 200 200 200 200 topic
GET    /forum/:id                                      200 200 200 200 200 200 200 200 200 forum
GET    /fiyatlar/:productId                            200 200 200 200 200 200 200 200 200 product
GET    /pazar                                          200 200 200 200 200 200 200 200 200
GET    /robots.txt                                     200 200 200 200 200 200 200 200 200
GET    /sitemap.xml                                    200 200 200 200 200 200 200 200 200
GET    /sitemap-:id.xml                                200 200 200 200 200 200 200 200 200 sitemapFile

POST   /auth/sign-up                                   201 201 201 201 201 201 201 201 201 signUp
POST   /auth/sign-in                                   200 200 200 200 200 200 200 200 200 signIn
POST   /auth/recover                                   200 200 200 200 200 200 200 200 200 recovery
POST   /auth/sign-out                                  401 204 204 204 204 204 204 204 204
POST   /auth/revoke                                    204 204 204 204 204 204 204 204 204 revocation
GET    /me                                             401 200 200 200 200 200 200 200 200
PUT    /me                                             401 200 200 200 200 200 403 403 200 profileChange
PUT    /me/login                                       401 200 200 200 200 200 200 403 200 sameLogin
PUT    /me/password                                    401 204 204 204 204 204 204 403 204 passwords
POST   /me/recovery-code                               401 200 200 200 200 200 200 403 200 passwords
POST   /me/recovery-code/confirmation                  401 422 422 422 422 422 422 403 422 strangeCode
GET    /me/export                                      401 200 200 200 200 200 200 200 200
GET    /me/export.zip                                  401 200 200 200 200 200 200 200 200
GET    /me/sanctions                                   401 200 200 200 200 200 200 403 200
POST   /me/deletion-request                            401 201 201 201 201 201 201 201 201 changeOfStanding
DELETE /me/deletion-request                            401 200 200 200 200 200 200 200 200 changeOfStanding

POST   /uploads                                        401 201 201 201 201 201 403 403 201 upload
GET    /uploads/:name                                  200 200 200 200 200 200 200 200 200 photo
GET    /documents/:id.jpg                              401 404 404 200 404 404 404 403 200 document
GET    /documents/:id/:page.jpg                        401 404 404 200 404 404 404 403 200 document
GET    /me/drafts                                      401 200 200 200 200 200 200 403 200
PUT    /me/drafts/:id                                  401 200 200 200 200 200 200 403 200 draft
DELETE /me/drafts/:id                                  401 204 204 204 204 204 204 403 204 draft

GET    /ads                                            200 200 200 200 200 200 200 200 200
GET    /ads/summary                                    200 200 200 200 200 200 200 200 200
GET    /ads/suggestions                                200 200 200 200 200 200 200 200 200
GET    /ads/:id                                        200 200 200 200 200 200 200 200 200 ad
GET    /ads/:id                                        404 404 200 404 404 404 404 404 200 hiddenAd
POST   /ads                                            401 403 201 403 201 403 403 403 403 ad
PUT    /ads/:id                                        401 403 200 403 403 403 403 403 403 ad
POST   /ads/:id/contacts                               401 204 204 204 204 204 204 403 204 ad
POST   /ads/:id/sold                                   401 403 200 403 403 403 403 403 403 ad
POST   /ads/:id/renew                                  401 403 200 403 403 403 403 403 403 ad
DELETE /ads/:id                                        401 403 204 403 403 403 403 403 403 ad
GET    /me/ads                                         401 200 200 200 200 200 200 403 200
GET    /me/ads/summary                                 401 200 200 200 200 200 200 403 200
POST   /me/ads/renew                                   401 403 200 403 200 403 403 403 403
GET    /me/ads/export                                  401 200 200 200 200 200 200 403 200
POST   /me/ads/import                                  401 403 200 403 200 403 403 403 403 spreadsheet
GET    /me/favourites                                  401 200 200 200 200 200 200 403 200
PUT    /me/ads/prices                                  401 422 200 422 422 422 403 403 422 prices
PUT    /me/favourites/:adId                            401 204 204 204 204 204 204 403 204 ad
DELETE /me/favourites/:adId                            401 204 204 204 204 204 204 403 204 ad
GET    /me/saved-searches                              401 200 200 200 200 200 200 403 200
POST   /me/saved-searches                              401 201 201 201 201 201 403 403 201 search
DELETE /me/saved-searches/:id                          401 204 204 204 204 204 204 403 204 stranger
GET    /prices                                         200 200 200 200 200 200 200 200 200
GET    /prices/:productId                              200 200 200 200 200 200 200 200 200 product

GET    /services                                       200 200 200 200 200 200 200 200 200
GET    /services/:id                                   200 200 200 200 200 200 200 200 200 service
GET    /services/:id                                   404 404 404 200 404 404 404 404 200 hiddenService
POST   /services                                       401 403 403 201 403 201 403 403 403 service
PUT    /services/:id                                   401 403 403 200 403 403 403 403 403 service
POST   /services/:id/contacts                          401 204 204 204 204 204 204 403 204 service
POST   /services/:id/pause                             401 403 403 200 403 403 403 403 403 service
POST   /services/:id/resume                            401 403 403 200 403 403 403 403 403 service
DELETE /services/:id                                   401 403 403 204 403 403 403 403 403 service
GET    /me/services                                    401 200 200 200 200 200 200 403 200
POST   /verification-requests                          401 403 403 201 403 201 403 403 403 application
DELETE /verification-requests/:id                      401 404 404 204 404 404 404 403 404 pendingRequest
GET    /me/verification-requests                       401 200 200 200 200 200 200 403 200

GET    /profiles                                       200 200 200 200 200 200 200 200 200
GET    /profiles/pins                                  200 200 200 200 200 200 200 200 200
GET    /profiles/:id                                   200 200 200 200 200 200 200 200 200 stranger
GET    /profiles/:id                                   404 404 404 404 404 404 200 404 200 suspendedProfile
GET    /profiles/:id/followers                         200 200 200 200 200 200 200 200 200 stranger
GET    /profiles/:id/following                         200 200 200 200 200 200 200 200 200 stranger
POST   /follows                                        401 201 201 201 201 201 403 403 201 stranger
DELETE /follows/:followeeId                            401 204 204 204 204 204 204 403 204 stranger
GET    /me/blocks                                      401 200 200 200 200 200 200 403 200
PUT    /me/blocks/:profileId                           401 204 204 204 204 204 204 403 204 stranger
DELETE /me/blocks/:profileId                           401 204 204 204 204 204 204 403 204 stranger

GET    /forums                                         200 200 200 200 200 200 200 200 200
GET    /topics                                         200 200 200 200 200 200 200 200 200
GET    /topics/:id                                     200 200 200 200 200 200 200 200 200 topic
GET    /topics/:id                                     404 200 404 404 404 404 404 404 200 hiddenTopic
POST   /topics                                         401 201 201 201 201 201 403 403 201 topic
PUT    /topics/:id                                     401 200 403 403 403 403 403 403 403 topic
PUT    /topics/:id/solution                            401 200 403 403 403 403 403 403 403 solution
DELETE /topics/:id                                     401 204 403 403 403 403 403 403 403 topic
GET    /replies                                        200 200 200 200 200 200 200 200 200 thread
GET    /replies/:id                                    200 200 200 200 200 200 200 200 200 reply
GET    /replies/:id                                    404 200 404 404 404 404 404 404 200 hiddenReply
POST   /replies                                        401 201 201 201 201 201 403 403 201 reply
PUT    /replies/:id                                    401 200 403 403 403 403 403 403 403 reply
DELETE /replies/:id                                    401 204 403 403 403 403 403 403 403 reply
GET    /notifications                                  401 200 200 200 200 200 200 403 200
POST   /notifications/read                             401 200 200 200 200 200 200 403 200

POST   /reports                                        401 201 403 201 201 201 403 403 201 complaint
GET    /moderation/summary                             401 403 403 403 403 403 403 403 200
GET    /moderation/log                                 401 403 403 403 403 403 403 403 200
GET    /moderation/reports                             401 403 403 403 403 403 403 403 200
POST   /moderation/reports/:id/hide                    401 403 403 403 403 403 403 403 204 report
POST   /moderation/reports/:id/dismiss                 401 403 403 403 403 403 403 403 204 report
POST   /moderation/reports/decisions                   401 403 403 403 403 403 403 403 200 reports
GET    /moderation/items/:targetType/:targetId         401 403 403 403 403 403 403 403 200 moderatedAd
POST   /moderation/corrections                         401 403 403 403 403 403 403 403 204 correction
GET    /moderation/overview                            401 403 403 403 403 403 403 403 200
GET    /moderation/hidings                             401 403 403 403 403 403 403 403 200
POST   /moderation/hidings                             401 403 403 403 403 403 403 403 204 complaint
POST   /moderation/hidings/:id/undo                    401 403 403 403 403 403 403 403 204 hiding
GET    /moderation/suspensions                         401 403 403 403 403 403 403 403 200
POST   /moderation/profiles/:id/suspend                401 403 403 403 403 403 403 403 204 stranger
POST   /moderation/profiles/:id/lift-suspension        401 403 403 403 403 403 403 403 204 suspension
GET    /moderation/verification-requests               401 403 403 403 403 403 403 403 200
GET    /moderation/verification-requests/:id           401 403 403 403 403 403 403 403 200 strangersRequest
POST   /moderation/verification-requests/:id/approve   401 403 403 403 403 403 403 403 200 strangersRequest
POST   /moderation/verification-requests/:id/reject    401 403 403 403 403 403 403 403 200 strangersRequest
GET    /moderation/verified-profiles                   401 403 403 403 403 403 403 403 200
POST   /moderation/profiles/:id/revoke-verification    401 403 403 403 403 403 403 403 200 badge
GET    /moderation/deletion-requests                   401 403 403 403 403 403 403 403 200
POST   /moderation/deletion-requests/:id/complete      401 403 403 403 403 403 403 403 204 deletionRequest
`;

/** The table as `{ method, url, expected, request }`, where `expected` maps each caller to a status. */
export const ROWS = TABLE.match(/^[A-Z].*/gm).map((line) => {
  const [method, url, ...cells] = line.split(/ +/);
  const expected = Object.fromEntries(CALLERS.map((caller, index) => [caller, Number(cells[index])]));
  return { method, url, expected, request: cells[CALLERS.length] };
});
