# The keywords are model-labelled. docs/catalogue.md has the syntax.
# After changing a `taxonomy` list, run gentaxonomy.

# `ambiguous_keywords` also name colours, scents, cuts or brands ("Coffee Brown"), and count only for a
# product in one of the interest's `categories`. The first of those is the category of last resort.
interests:
  - slug: hiking
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1013, 7059]
    keywords: >
      wander* *wanderung *wanderungen *wanderweg* trekking* bergsteig* bergtour* hüttentour* klettersteig*
      klettern kletterkurs boulder* hiking hike hikes hiker* mountaineering backpacking wandelschoen*
    ambiguous_keywords: gipfel* alpen* kompass stirnlampe* climbing trail trails
    exceptions: wanderpokal wanderlust wanderer alpenmilch* alpenveilchen
  - slug: camping
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1013]
    keywords: >
      camping* camper* *zelt *zelte zelten *schlafsack isomatte* wohnmobil* gaskocher glamping vanlife tent
      tents sleeping_bag bushcraft*
    ambiguous_keywords: lagerfeuer* hängematte survival* campfire hammock
    exceptions: babyschlafsack spielzelt vereinzelt
  - slug: reading
    categories: [books]
    taxonomy: [784, 6174, 3539, 4941]
    keywords: >
      bücher* buchstütze* buchhülle lesezeichen leselampe leselicht lesekissen leseratte* lesetagebuch lesung
      e_reader ebook_reader book_reader bookmark* bookend* bookworm book_light reading_light
  - slug: cycling
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1025]
    keywords: >
      *fahrrad* rennrad* radtour* radweg* radsport* radtrikot* radfahr* radreise* mountainbike* gravelbike*
      bikepacking mtb bicycle* bike bikes cycling cyclist*
  - slug: running
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1060]
    keywords: >
      laufschuh* laufuhr* laufshirt* laufjacke* laufhose* laufsocken laufgürtel laufweste laufrucksack
      lauflampe lauflicht lauftraining laufbuch laufband laufsport* laufanalyse *marathon* joggen trailrunning* running
    ambiguous_keywords: laufen läufer läuferin jogging runner runners
  - slug: fitness
    categories: [sports_outdoors, books, experiences]
    taxonomy: [990]
    keywords: >
      fitness* *hantel* krafttraining faszien* springseil widerstandsb* klimmzug* sporttasche sportuhr
      heimtrainer dumbbell* kettlebell* workout* gym crossfit resistance_bands foam_roller
    exceptions: chantel*
  - slug: yoga
    categories: [sports_outdoors, books, experiences]
    taxonomy: [999]
    keywords: yoga* meditation* pilates* achtsamkeit* klangschale mindfulness
  - slug: football
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1111, 1007]
    keywords: >
      *fußball* bundesliga* torwart* torwand tischkicker schienbeinschoner football* soccer goalkeeper
    ambiguous_keywords: stadion* stadium
    exceptions: american_football
  - slug: water_sports
    categories: [sports_outdoors, books, experiences]
    taxonomy: [499811]
    keywords: >
      wassersport* schnorchel* kajak* kanu kanutour surfbrett surfkurs *surfen tauchkurs tauchermaske
      taucherbrille schwimmbrille neoprenanzug *paddel segelkurs segeltörn snorkel* kayak* canoe* surfboard*
      surfing paddleboard* paddling wetsuit* rafting sup_board
    ambiguous_keywords: tauchen segeln schwimm* sup surf diving sailing swimming scuba
  - slug: winter_sports
    categories: [sports_outdoors, books, experiences]
    taxonomy: [499844]
    keywords: >
      wintersport* ski skier skibrille* skihelm* skijacke* skihose* skisocken skihandschuh* skikurs skipass
      skitour* skifahr* skiwachs* langlauf* schlittschuh* schneeschuh* rodel* skiing snowboard* snowshoe* ice_skates
    ambiguous_keywords: >
      *schlitten sledge sled
  - slug: travel
    categories: [fashion_jewelry, books, experiences]
    taxonomy: [107, 110, 4211, 7135]
    keywords: >
      reise* weltreise* städtereise* städtetrip kurztrip *urlaub koffer kofferanhänger kofferwaage handgepäck*
      *trolley weltkarte globus kulturbeutel passhülle packwürfel fernweh roadtrip* travel* suitcase* luggage
      passport weekender world_map city_break
    exceptions: reisessig
  - slug: cooking
    categories: [kitchen, food_drink, books, experiences]
    taxonomy: [654, 668, 4608]
    keywords: >
      koch* *kochbuch *kochkurs *pfanne *pfannen bräter wok küchenmesser küchenmaschine* messerblock santoku*
      *schneidebrett mörser pfeffermühle nudelmaschine cooking cookbook* cookware cookery saucepan* skillet frying_pan
    ambiguous_keywords: >
      *gewürz* rezept* olivenöl* balsamico* pasta spice spices recipe* chef chefs olive_oil
    exceptions: kochfest kochwäsche kocher
  - slug: baking
    categories: [kitchen, books, experiences]
    taxonomy: [640, 732]
    keywords: >
      backen *backform* *backbuch *backkurs backset backmischung* backblech* backzubehör backmatte brotback*
      springform kuchenform gugelhupf* muffinform ausstech* nudelholz teigrolle teigschaber gärkorb* gärkörbchen
      sauerteig* spritzbeutel baking bakeware sourdough cake_tin cookie_cutter cookie_cutters rolling_pin
    ambiguous_keywords: torten* patisserie* bake
  - slug: barbecue
    categories: [kitchen, food_drink, books, experiences]
    taxonomy: [2985, 3684, 687, 500074]
    keywords: >
      *grill* räucherofen räucherchips barbecue* barbeque bbq
    ambiguous_keywords: smoker steak*
    exceptions: grille
  - slug: coffee
    categories: [kitchen, food_drink, books, experiences]
    taxonomy: [1868, 736, 3988]
    keywords: >
      kaffeemaschine* kaffeemühle* kaffeevollautomat* kaffeebohnen espressomaschine* espressokocher siebträger*
      milchaufschäumer barista* french_press milk_frother melkopschuimer* padmachine*
    ambiguous_keywords: >
      *kaffee* *espresso* cappuccino* coffee cold_brew *koffie*
    exceptions: kaffeebraun kaffeefarben coffee_brown coffee_table
  - slug: tea
    categories: [food_drink, kitchen, books, experiences]
    taxonomy: [2073, 4528, 4559]
    keywords: >
      *teekanne* teetasse* teesieb* teeservice teedose* teebox teeset teeglas teegläser teebereiter teeblume*
      teezeremonie teeverkostung teesorten teemischung* teeseminar teapot* teacup*
    ambiguous_keywords: >
      tee tees grüntee schwarztee *kräutertee früchtetee wintertee matcha* chai rooibos sencha darjeeling oolong
      earl_grey tea teas
    exceptions: tea_towel tea_towels tea_light tea_lights
  - slug: wine
    categories: [food_drink, kitchen, books, experiences]
    taxonomy: [421, 4563, 4539, 5578, 8493, 2579]
    keywords: >
      weinprobe* weinverkostung weinseminar weinpaket* *weinglas *weingläser weinregal* weinkühler weinkaraffe
      weingut winzer* *dekanter sommelier* korkenzieher riesling *burgunder chardonnay sauvignon primitivo
      corkscrew wine_glass wine_glasses wine_rack wine_tasting weingeschenk* weinset weinpräsent* weinkiste
      weinflasche*
    ambiguous_keywords: >
      *wein *weine *sekt prosecco champagner crémant merlot rioja barolo chianti pinot wine wines champagne malbec
      shiraz syrah cabernet tempranillo dornfelder silvaner veltliner lugana cava sherry tawny_port
    exceptions: >
      *schwein *schweine insekt wine_red wine_gums
  - slug: beer_spirits
    categories: [food_drink, kitchen, books, experiences]
    taxonomy: [414, 417, 651, 6957, 7568, 1817, 3014]
    keywords: >
      bierprobe bierverkostung bierglas biergläser bierkrug bierbrau* bierpaket brauset braukurs brauerei*
      spirituosen whiskyglas whiskygläser whiskysteine cocktailshaker cocktailkurs cocktailset craft_beer
      single_malt biergeschenk* bierset bierbox schnapsglas schnapsgläser flachmann hip_flask
    ambiguous_keywords: >
      *bier *biere pils ipa whisky* whiskey* gin rum wodka vodka *likör *liköre *schnaps obstbrand edelbrand
      weinbrand grappa cognac tequila aperitif cocktail cocktails beer beers ale cider spirits liqueur bourbon
      brandy scotch aperol limoncello amaretto ouzo mezcal calvados wermut vermouth absinth obstler *brände
    exceptions: barbier probier malzbier ginger_beer ginger_ale root_beer
  - slug: sweets
    categories: [food_drink, experiences]
    taxonomy: [4748, 6219]
    keywords: süßigkeiten süßwaren pralinen* fruchtgummi* gummibär* sweets chocolates confectionery
    ambiguous_keywords: >
      *schoko* *praline* marzipan* nougat* *kekse *gebäck lebkuchen *bonbons lakritz* macaron macarons chocolate
      candy fudge toffee biscuits cookies
    exceptions: chocolate_brown schokobraun schokoladenbraun
  - slug: gardening
    categories: [home_garden, books, experiences]
    taxonomy: [2962, 985, 3568]
    keywords: >
      gärtner* hochbeet* kräutergarten gartenschere gartenhandschuh* gartenwerkzeug* gießkanne saatgut*
      blumensamen samenbombe* blumenzwiebel* anzucht* *gewächshaus bonsai* insektenhotel nistkasten vogelhaus
      gardening gardener* houseplant* watering_can secateurs
    ambiguous_keywords: garten* *pflanze *pflanzen blumentopf garden planter seeds
  - slug: interior_design
    categories: [home_garden]
    taxonomy: [696, 594]
    keywords: >
      deko dekoration wohndeko* wohnaccessoire* einrichten *vase *vasen *duftkerze* kerzenhalter kerzenständer
      windlicht* bilderrahmen wandbild* kunstdruck wanduhr raumduft decor interior home_accessories wall_art
      woondecoratie
    ambiguous_keywords: >
      *kissen kissenhülle* *kissenbezug *kissenbezüge bettbezug bettwäsche* *decke *plaid quilt *überwurf
      bettläufer bettbank *teppich* *kerze *kerzen tischlampe stehlampe *leuchte laterne poster cushion* blanket*
      bedspread* bedding rug rugs candle candles lamp *kussen *kussens beddengoed dekbedovertrek
    exceptions: hundekissen hundedecke katzenkissen picknickdecke babydecke krabbeldecke kniekissen heizkissen heizdecke
  - slug: diy
    categories: [home_garden, books, experiences]
    taxonomy: [1167, 3650]
    keywords: >
      heimwerk* *werkzeug* *schrauber bohrmaschine* schraubendreher* schraubenzieher* steckschlüssel* *säge
      wasserwaage werkbank lötkolben lötstation bitsatz multitool toolbox tool_kit screwdriver* woodworking
    ambiguous_keywords: diy drill tools
    exceptions: gartenwerkzeug* grillwerkzeug* nervensäge hubschrauber garden_tools
  - slug: arts_crafts
    categories: [crafts_stationery, toys_games, books, experiences]
    taxonomy: [16, 9, 5999, 3731]
    keywords: >
      bastel* acrylfarbe* ölfarbe* malkasten malset malkurs malbuch zeichenkurs skizzen* staffelei künstlerbedarf
      *buntstift* kalligrafie* kalligraphie* handlettering* stricknadel* strickset häkelset häkelnadel* stickset
      nähset nähkurs nähmaschine* töpferkurs töpferset linolschnitt* modellbau* sketchbook* easel calligraphy
      knitting craft_kit art_supplies scrapbook*
    ambiguous_keywords: >
      aquarell* malen zeichnen stricken häkeln nähen töpfern kunst makramee* origami* watercolour* watercolor*
      painting drawing crochet sewing embroidery pottery crafts
  - slug: photography
    categories: [electronics, books, experiences]
    taxonomy: [142, 39, 2096]
    keywords: >
      *kamera* *fotografie fotografieren fotokurs fotoworkshop fotoalbum fotodrucker fotorucksack sofortbild*
      *stativ photography photo_album polaroid instax
    ambiguous_keywords: objektiv objektive camera cameras tripod lens
    exceptions: >
      *kamerad* überwachungskamera* rückfahrkamera* security_camera
  - slug: music
    categories: [music_movies, electronics, books, experiences]
    taxonomy: [855, 54, 55, 223, 887, 1264]
    keywords: >
      musik* *gitarre* *konzert* *kopfhörer *schallplatte* plattenspieler ukulele* *klavier* mundharmonika kalimba
      schlagzeug blockflöte *lautsprecher karaoke* music musical guitar* concert concerts headphones earbuds turntable
    ambiguous_keywords: vinyl lp piano jazz oper festival* geige violin harmonica speaker speakers soundtrack
    exceptions: klavierlack
  - slug: movies
    categories: [music_movies, books, experiences]
    taxonomy: [839]
    keywords: >
      kino* *kino dvd dvds bluray blu_ray filme spielfilm* filmabend filmklassiker filmplakat filmposter beamer
      movie movies cinema
    ambiguous_keywords: film films staffel
  - slug: video_games
    categories: [electronics, toys_games]
    taxonomy: [1279, 1294, 1270, 3356, 4554]
    keywords: >
      videospiel* computerspiel* spielkonsole* spielekonsole* gaming* gamer gamepad playstation xbox nintendo
      video_game video_games
    ambiguous_keywords: konsole console controller arcade
  - slug: board_games
    categories: [toys_games]
    taxonomy: [1246, 1247, 3867, 6037, 6038, 6054, 5403, 7160]
    keywords: >
      *brettspiel* *kartenspiel* gesellschaftsspiel* familienspiel* würfelspiel* strategiespiel* partyspiel*
      legespiel* quizspiel* krimispiel* *puzzle* schach schachspiel* schachbrett backgammon jigsaw* board_game
      board_games card_game card_games
    ambiguous_keywords: chess poker* domino memory quiz skat
  - slug: technology
    categories: [electronics, toys_games, books, experiences]
    taxonomy: [222, 3625]
    keywords: smartwatch* powerbank* smart_home *drohne gadget gadgets drone raspberry_pi arduino
    ambiguous_keywords: >
      *roboter* programmier* elektronik* robot robots robotics coding virtual_reality
  - slug: wellness
    categories: [beauty, books, experiences]
    taxonomy: [5663, 473, 486, 4076]
    keywords: >
      wellness* *massage* sauna* therme thermen* badesalz badekugel* badebombe* badezusatz schaumbad bademantel
      aromatherap* aroma_diffuser akupressur* schlafmaske gesichtsmaske* hamam* spa bathrobe bath_bomb
      bath_bombs bath_salts sleep_mask
    ambiguous_keywords: entspannung* floating relaxation
  - slug: fashion
    categories: [fashion_jewelry, books, experiences]
    taxonomy: [166]
    keywords: handtasche* *halskette* ohrring* handbag* necklace* earring*
    ambiguous_keywords: mode fashion stilberatung *schal scarf
    exceptions: pauschal
  - slug: pets
    categories: [home_garden, books, experiences]
    taxonomy: [2]
    keywords: hunde* katzen* haustier* tierbedarf welpen* kratzbaum *napf leckerli* pet_supplies
    ambiguous_keywords: hund katze dog dogs cat cats puppy kitten pets
    exceptions: hundert* katzenauge* katzenzungen hot_dog
