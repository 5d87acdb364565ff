// Words too ordinary to identify a product in a recall notice. Notices are in English whatever the app's language.
const words = (text) => text.trim().split(/\s+/);

/** Left out of names and notices alike. */
export const FILLER_WORDS = words(`
  a an and the of with in on to n no brand branded net wt fl oz ounce ml g gram lb ct count pk pack size mini travel
  broad spectrum
`);

export const SAME_WORDS = new Map([
  ["colour", "color"],
  ["creme", "cream"],
  ["moisturiser", "moisturizer"],
  ["moisturising", "moisturizing"],
  ["sunblock", "sunscreen"],
  ["towelette", "wipe"],
]);

/** Kinds of product that nobody eats. */
export const BEAUTY_KINDS = words(`
  aftershave antiperspirant balm blush blusher bronzer cleanser cleansing cologne concealer conditioner cosmetic
  deodorant exfoliant exfoliator eyeliner eyeshadow foundation fragrance gloss hairspray highlighter lipstick lotion
  makeup mascara moisturizer mouthwash ointment palette parfum perfume polish pomade primer remover sanitizer scrub
  serum shampoo soap sunscreen talc toilette toner toothpaste
`);

/** Kinds of product whose names food and drugs use too. */
export const OTHER_KINDS = words(`
  aerosol bar base brush butter compact cream crayon drop dye emulsion essence fluid foam gel ink jelly kit liner
  liquid mask milk mist mousse oil pad paste patch peel pen pencil powder set shadow solution sponge spray stick
  system tint treatment wash water wax wipe
`);

export const BODY_WORDS = words(`
  acne bath beard body brow cheek eye face facial feet foot hair hand lash lip mouth nail pore scalp shave shower skin
`);

/** What labels of any brand say: claims, colours, scents and common ingredients. */
export const ORDINARY_WORDS = words(`
  baby kid men sun women

  action active advanced after age aging air all anti barrier beauty best blemish bright brightening calming care
  classic clean clear color complete control cool correcting cover coverage daily day deep defense dry eau everyday
  exfoliating extra fine finish firming foaming formula free fresh full gentle glow good healing healthy high hour
  hydrating hydration instant intense intensive invisible lasting leave life light long loose luminous make matte
  maximum medicated medium mineral moisture moisturizing natural nature new night normal nourishing oily one organic
  original perfect performance plus power premium pressed pro professional protect protection protective pure
  purifying quick radiance radiant refreshing regular relief repair rich roll scent scented secret sensitive setting
  sheer shine silk simple smooth soft solid soothing sport spot strength strong style styling super sweet tan tanning
  therapy tinted total touch ultra unscented up volume volumizing waterproof wear whipped whitening

  beige black blonde blue bronze brown dark fair gold golden green ivory nude orange pink purple red silver white
  yellow

  almond aloe apple apricot banana berry blueberry caramel cherry chocolate cinnamon citrus cocoa coconut coffee
  cucumber floral fruit ginger grapefruit honey lavender lemon lime mango mint oat oatmeal olive peach peppermint
  raspberry rice rose salt sea shea strawberry sugar tea tree tropical vanilla vera watermelon

  acid alcohol antibacterial argan ascorbic b benzoyl c castor charcoal clay collagen d dioxide e glycerin glycolic
  hazel hyaluronic hydrocortisone hydrogen lactic niacinamide oxide peroxide petroleum retinol salicylic sulfur
  titanium vitamin witch zinc
`);

/** A notice with one of these words and no beauty kind or body word is about food. */
export const FOOD_WORDS = words(`
  bacon bagel baked bakery bean beef beverage biscuit bread brownie buttermilk cake candy cashew cereal cheddar cheese
  cheesecake chicken chip chocolate confectionery cookie cracker croissant cupcake dairy dessert donut dough doughnut
  dressing egg flour frosting frozen fudge gelato granola ice icing muffin nut pancake pasta pastry peanut pecan pie
  pizza popcorn pretzel pudding refrigerated roasted salad salmon sandwich sauce sausage seasoning shrimp snack soup
  sour syrup toffee tortilla waffle walnut yogurt
`);

/** Endings that a brand has on its packaging and a notice may leave out. */
export const BRAND_ENDINGS = words(`
  beauty co company cosmetic inc lab laboratorie llc london ltd makeup new paris professional skincare usa york
`);
